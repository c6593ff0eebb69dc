import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';

interface SubmitButtonProps {
  label: string;
  mutation: { error: Error | null; isPending: boolean };
  onSubmit: () => Promise<void>;
}

/** A form's main button, under the reason why its last request failed. */
export function SubmitButton({ label, mutation, onSubmit }: SubmitButtonProps) {
  return (
    <>
      <ErrorBanner error={mutation.error} />
      <Button
        variant="inverse"
        label={label}
        isLoading={mutation.isPending}
        onPress={() => void onSubmit()}
      />
    </>
  );
}
