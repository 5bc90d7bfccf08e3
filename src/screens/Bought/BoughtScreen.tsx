import { Header, Screen } from '../../components';

export function BoughtScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
