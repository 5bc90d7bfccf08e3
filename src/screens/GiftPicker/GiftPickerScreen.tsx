import { Header, Screen } from '../../components';

export function GiftPickerScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
