/** The error format that Google's JSON APIs share. */
export function buildGoogleError(status: number, reason: string): Response {
  return Response.json(
    { error: { code: status, message: reason, errors: [{ reason, message: reason }] } },
    { status },
  );
}
