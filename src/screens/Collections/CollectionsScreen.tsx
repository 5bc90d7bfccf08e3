import { Header, Screen } from '../../components';

export function CollectionsScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
