import type { Store } from '../types';

const WORDING = {
  PL: {
    language: 'pl',
    delivery: 'Darmowa dostawa od 200 zł',
    inStock: 'Dostępny',
    outOfStock: 'Produkt niedostępny',
    addToCart: 'Dodaj do koszyka',
    priceOnRequest: 'Zapytaj o cenę',
    description: 'Wysyłamy w następnym dniu roboczym. Zwrot jest bezpłatny.',
    related: 'Polecane produkty',
    disclaimer: 'Fikcyjny sklep demonstracyjny. Zdjęcia: Unsplash.',
  },
  UA: {
    language: 'uk',
    delivery: 'Безкоштовна доставка від 1500 грн',
    inStock: 'В наявності',
    outOfStock: 'Немає в наявності',
    addToCart: 'Купити',
    priceOnRequest: 'Ціна за запитом',
    description: 'Надсилаємо наступного робочого дня. Повернення безкоштовне.',
    related: 'Схожі товари',
    disclaimer: 'Вигаданий демонстраційний магазин. Фото: Unsplash.',
  },
};

export function getWording(store: Store) {
  return WORDING[store.country];
}

export function formatPrice(store: Store, amount: number): string {
  const options = { style: 'currency', currency: store.currency } as const;
  return new Intl.NumberFormat(getWording(store).language, options).format(amount);
}
