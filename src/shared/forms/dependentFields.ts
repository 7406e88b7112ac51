import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import type { FieldValues, Resolver, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

// For forms in which one field's rules depend on another field's value.

export function createDependentResolver<Values extends FieldValues, Output>(
  createSchema: (values: Values) => z.ZodType<Output, Partial<Record<keyof Values, unknown>>>,
): Resolver<Values, unknown, Output> {
  return (values, ...rest) =>
    zodResolver(createSchema(values) as z.ZodType<Output, Values>)(values, ...rest);
}

/** After a rejected submit, validates every field on each change and not only the changed one. */
export function useRevalidation<Values extends FieldValues, Output>({
  subscribe,
  trigger,
  formState,
}: UseFormReturn<Values, unknown, Output>): void {
  const { isSubmitted } = formState;
  useEffect(() => {
    if (isSubmitted) {
      return subscribe({ formState: { values: true }, callback: () => trigger() });
    }
  }, [isSubmitted, subscribe, trigger]);
}
