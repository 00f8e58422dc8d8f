import { useState } from 'react';
import { differingFields } from '../domain/records/versions';
import type { Action } from './useAction';

type TextField<Values> = {
  [Name in keyof Values]-?: string extends Values[Name] ? Name : never;
}[keyof Values] &
  string;

export interface Fields<Values> {
  values: Values;
  /** The values that the form opened with. */
  initialValues: Values;
  changed: boolean;
  /** Changes some fields, and forgets their errors. */
  set(changes: Partial<Values>): void;
  errorAt(field: keyof Values & string): string | undefined;
  /** The props that tie a Field to one of the values. */
  bind(field: TextField<Values>): {
    value: string;
    error?: string;
    onChangeText(text: string): void;
  };
  /** Starts the form afresh. */
  reset(values: Values): void;
}

/** A form's values. Its rules are the record's schema, applied by the `action` that saves it. */
export function useFields<Values extends object>(
  initial: Values,
  action: Action,
): Fields<Values> {
  const [start, setStart] = useState(initial);
  const [values, setValues] = useState(initial);
  const set = (changes: Partial<Values>): void => {
    setValues(before => ({ ...before, ...changes }));
    Object.keys(changes).forEach(field => action.clear(field));
  };
  return {
    values,
    initialValues: start,
    changed: differingFields(start, values).length > 0,
    set,
    errorAt: action.errorAt,
    bind: field => ({
      value: String(values[field] ?? ''),
      error: action.errorAt(field),
      onChangeText: text => set({ [field]: text } as Partial<Values>),
    }),
    reset(fresh) {
      setStart(fresh);
      setValues(fresh);
    },
  };
}
