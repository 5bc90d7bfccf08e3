import { Header, Screen } from '../../components';

export function EditItemScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
