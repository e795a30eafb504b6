import { useEffect, useRef } from 'react';

export const formatStock = (stock) => String(stock ?? '');

/** Keeps a form's `stock` field at the server's value, which orders change, until it is edited. */
export function useLiveStock({ getFieldState, getValues, reset }, stock) {
  const displayedStock = useRef(stock);
  useEffect(() => {
    const isEdited =
      getFieldState('stock').isTouched ||
      getValues('stock') !== formatStock(displayedStock.current);
    if (isEdited || stock === displayedStock.current) return;
    displayedStock.current = stock;
    // Unlike setValue, reset does not count as an edit, so Save does not send the stock back.
    reset(
      { ...getValues(), stock: formatStock(stock) },
      {
        keepDefaultValues: true,
        keepDirty: true,
        keepTouched: true,
        keepErrors: true,
        keepIsSubmitted: true,
      },
    );
  }, [getFieldState, getValues, reset, stock]);
}
