// Apple's token and revocation endpoints. A code that starts with "expired" is refused.
// GET /revoked lists the revoked tokens, each of which is its code with "refresh-" before it.

const revokedTokens: string[] = [];

export async function handleRequest(request: Request): Promise<Response> {
  const { pathname } = new URL(request.url);
  if (pathname === '/revoked') return Response.json(revokedTokens);

  const form = new URLSearchParams(await request.text());
  if (!form.get('client_id') || !form.get('client_secret')) {
    return Response.json({ error: 'invalid_client' }, { status: 400 });
  }
  const token = form.get('token');
  if (pathname === '/auth/revoke' && token) {
    revokedTokens.push(token);
    return new Response(null);
  }
  const code = form.get('code');
  if (pathname === '/auth/token' && code && !code.startsWith('expired')) {
    return Response.json({ token_type: 'Bearer', refresh_token: `refresh-${code}` });
  }
  return Response.json({ error: 'invalid_grant' }, { status: 400 });
}
