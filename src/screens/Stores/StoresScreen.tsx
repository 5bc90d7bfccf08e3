import { Header, Screen } from '../../components';

export function StoresScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
