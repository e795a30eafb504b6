import { act, renderHookAsync } from '@testing-library/react-native';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useAction } from '../../src/hooks/useAction';
import { PromptsContext } from '../../src/hooks/usePrompts';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';

const schema = z.object({ price: z.coerce.number(), stock: z.coerce.number() });

const Wrapper = ({ children }) => (
  <PromptsContext value={{ toast() {} }}>{children}</PromptsContext>
);

async function renderForm(options) {
  const { result } = await renderHookAsync(
    () => {
      const form = useSchemaForm({
        schema,
        defaultValues: { price: '100', stock: '5' },
        ...options,
      });
      const { field: price } = useController({ control: form.control, name: 'price' });
      const { field: stock } = useController({ control: form.control, name: 'stock' });
      return { form, price, stock };
    },
    { wrapper: Wrapper },
  );
  const perform = (step) => act(async () => step(result.current));
  return { result, perform, submit: () => perform(({ form }) => form.submit()) };
}

test.each([
  ['no untouched field', [], {}],
  ['a changed field', [({ price }) => price.onChange('1000')], { price: 1000 }],
  [
    'a field changed back to its default',
    [({ price }) => price.onChange('1000'), ({ price }) => price.onChange('100')],
    { price: 100 },
  ],
  ['a field retyped with no change event', [({ stock }) => stock.onBlur()], { stock: 5 }],
  ['a field set by another control', [({ form }) => form.setValue('stock', '0')], { stock: 0 }],
])('the edited values hold %s', async (_name, steps, expected) => {
  const onSubmit = jest.fn();
  const { perform, submit } = await renderForm({ onSubmit });
  for (const step of steps) await perform(step);
  await submit();
  expect(onSubmit.mock.lastCall[1]).toEqual(expected);
});

const ALREADY_DONE = { code: 'already_done', reply: { id: 'first' } };

test('a form continues with the result of its own lost submit', async () => {
  const onSubmit = jest
    .fn()
    .mockRejectedValueOnce({ isUnconfirmed: true })
    .mockRejectedValue(ALREADY_DONE);
  const onAlreadyDone = jest.fn();
  const { submit } = await renderForm({ onSubmit, onAlreadyDone });
  await submit();
  await submit();
  expect(onAlreadyDone).toHaveBeenCalledWith({ id: 'first' });
});

test('a form stays open when the lost submit came from an earlier visit', async () => {
  const onSubmit = jest.fn().mockRejectedValue(ALREADY_DONE);
  const { result, submit } = await renderForm({ onSubmit, onAlreadyDone: jest.fn() });
  await submit();
  expect(result.current.form.error).toEqual(ALREADY_DONE);
});

test('Retry uses the option that is selected now', async () => {
  const buy = jest.fn().mockRejectedValue({ canRetry: true });
  const { result, rerenderAsync } = await renderHookAsync((days) => useAction(() => buy(days)), {
    initialProps: 7,
  });
  await act(() => result.current.run());
  await rerenderAsync(1);
  await act(() => result.current.retry());
  expect(buy.mock.calls).toEqual([[7], [1]]);
});
