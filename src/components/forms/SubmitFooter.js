import { Button } from '../controls/Button';
import { ErrorNotice } from '../display/Notice';

/** A screen's footer: the error of `mutation` above the button that starts it. */
export function SubmitFooter({ mutation: { error, isPending }, ...buttonProps }) {
  return (
    <>
      <ErrorNotice error={error} />
      <Button isBusy={isPending} requiresNetwork {...buttonProps} />
    </>
  );
}
