/** An error response in the format that Firestore and Cloud Functions share. */
export function createErrorResponse(httpStatus: number, status: string) {
  const body = JSON.stringify({ error: { status, message: status } });
  return new Response(body, { status: httpStatus });
}
