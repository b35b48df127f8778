import type { FakePurchase } from '../stores/FakePurchase';
import { purchasesByToken } from '../stores/purchasesByToken';

/** Controls both fake stores: `PUT` and `GET /{token}`. */
export async function handleRequest(request: Request): Promise<Response> {
  const token = new URL(request.url).pathname.slice(1);
  if (request.method === 'PUT') purchasesByToken.set(token, (await request.json()) as FakePurchase);
  const purchase = purchasesByToken.get(token);
  return purchase ? Response.json(purchase) : new Response(null, { status: 404 });
}
