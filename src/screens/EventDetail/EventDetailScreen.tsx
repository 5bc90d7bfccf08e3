import { Header, Screen } from '../../components';

export function EventDetailScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
