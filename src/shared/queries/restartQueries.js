/** Cancelling first abandons a call that never settles; a plain refetch would wait for it. */
export async function restartQueries(queryClient, queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
