import { Header, Screen } from '../../components';

export function PaywallScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
