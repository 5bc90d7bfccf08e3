import type { PriceStep } from './chart/priceSeries';

export type PriceEventKind = 'first' | 'fell' | 'rose' | 'soldOut' | 'restocked';

/** `amount` is the absolute change of the price. */
export type PriceEvent = { kind: PriceEventKind; time: number; price: number; amount: number };

function listEventKinds(step: PriceStep, previousStep: PriceStep | undefined): PriceEventKind[] {
  if (previousStep === undefined) {
    return ['first'];
  }
  const kinds: PriceEventKind[] = [];
  if (step.isSoldOut !== previousStep.isSoldOut) {
    kinds.push(step.isSoldOut ? 'soldOut' : 'restocked');
  }
  if (step.price !== previousStep.price) {
    kinds.push(step.price < previousStep.price ? 'fell' : 'rose');
  }
  return kinds;
}

/** Newest first. A step that changes both stock and price gives two events. */
export function listPriceEvents(steps: PriceStep[]): PriceEvent[] {
  return steps
    .flatMap((step, index) => {
      const previousStep = steps[index - 1];
      const amount = Math.abs(step.price - (previousStep ?? step).price);
      return listEventKinds(step, previousStep).map(kind => ({
        kind,
        time: step.startTime,
        price: step.price,
        amount,
      }));
    })
    .reverse();
}
