import { Button, ErrorNotice } from '../../components';

export function SubmitFooter({ error, isPending, ...buttonProps }) {
  return (
    <>
      <ErrorNotice error={error} />
      <Button isBusy={isPending} requiresNetwork {...buttonProps} />
    </>
  );
}
