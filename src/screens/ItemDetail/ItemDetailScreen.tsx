import { Header, Screen } from '../../components';

export function ItemDetailScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
