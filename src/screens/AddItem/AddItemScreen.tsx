import { Header, Screen } from '../../components';

export function AddItemScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
