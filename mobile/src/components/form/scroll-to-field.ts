import { noop } from 'es-toolkit/function';
import { createContext } from 'react';
import type { View } from 'react-native';

/** Brings a field into sight. One that takes text needs none of this, as its keyboard does it. */
export const ScrollToFieldContext = createContext<(field: View) => void>(noop);
