import { Header, Screen } from '../../components';

export function EventFormScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
