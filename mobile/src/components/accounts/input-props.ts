import type { TextInputProps } from 'react-native';

export const NAME_INPUT = {
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
} satisfies TextInputProps;

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const CODE_INPUT = {
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoFocus: true,
} satisfies TextInputProps;

/** The return key of a form's last field submits the form. */
export function createSubmitKeyProps(submitForm: () => Promise<void>) {
  return { returnKeyType: 'go', onSubmitEditing: () => void submitForm() } satisfies TextInputProps;
}

/** The return key of any other field moves on without closing the keyboard. */
export function createNextKeyProps(focusNextField: () => void) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } satisfies TextInputProps;
}
