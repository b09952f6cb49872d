import { useMutation } from '@tanstack/react-query';

/** A call that needs the server's answer, in the shape that SubmitButton takes. */
export function useRequest(call) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: call,
    networkMode: 'always',
  });
  return { submit: () => mutate(), isBusy: isPending, failure: error?.message };
}
