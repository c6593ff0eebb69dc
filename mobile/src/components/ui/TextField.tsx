import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { TextBox, type TextBoxProps } from './TextBox';

interface TextFieldProps<Values extends FieldValues, Output>
  extends Omit<FieldProps, 'error'>, TextBoxProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
  isPassword?: boolean;
}

/** A labelled text input bound to a react-hook-form field. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  isPassword,
  ...boxProps
}: TextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const revealButton = (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(isRevealed ? 'password.hide' : 'password.show')}
      iconColor="textSecondary"
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <Field label={boxProps.label} hint={hint} error={fieldState.error?.message}>
      <TextBox
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...(isPassword && {
          secureTextEntry: !isRevealed,
          autoCapitalize: 'none',
          autoCorrect: false,
          trailing: revealButton,
        })}
        {...boxProps}
      />
    </Field>
  );
}
