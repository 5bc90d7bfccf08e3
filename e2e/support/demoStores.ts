import axios from 'axios';
import type { ProductCreation, ProductDescription } from '../../dev/stores/control';
import { DEMO_STORES_PORT } from './environment';

const controlApi = axios.create({
  baseURL: `http://127.0.0.1:${DEMO_STORES_PORT}/api`,
  proxy: false,
});

/** Adds a product that only the calling test knows, so that the test may change its price. */
export async function createDemoProduct(fields: ProductCreation = {}): Promise<ProductDescription> {
  return (await controlApi.post<ProductDescription>('/products', fields)).data;
}

export async function listDemoProducts(): Promise<ProductDescription[]> {
  return (await controlApi.get<ProductDescription[]>('/products')).data;
}
