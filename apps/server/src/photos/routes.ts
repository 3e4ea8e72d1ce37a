import type { FastifyError, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Api } from '../http/api';
import { identifyCaller, type Caller } from '../http/callers';
import { invalidField, Refusal } from '../refusal';
import { cleanPhoto, findPhoto, storePhoto } from './photos';
import type { PhotoRow } from './tables';

const upload = {
  returns: z.object({ url: z.string() }),
  creates: true,
  upload: true,
} as const;
const jpegSchema = z
  .any()
  .meta({ type: 'string', contentMediaType: 'image/jpeg' });

/** The multipart parser gives no status for a broken or cut-off body. */
function refuseUnreadable(error: FastifyError): never {
  throw error.statusCode ? error : new Refusal('bad_request');
}

async function readUpload(request: FastifyRequest) {
  const part = request.isMultipart()
    ? await request.file().catch(refuseUnreadable)
    : undefined;
  if (part?.fieldname !== 'file') throw invalidField('file', 'required');
  const bytes = await part.toBuffer().catch(refuseUnreadable);
  // toBuffer misses a cut that falls at the end of a chunk.
  if (part.file.truncated) throw new Refusal('too_large');
  return cleanPhoto(bytes);
}

function checkAccess(caller: Caller, photo: PhotoRow) {
  if (caller.role === 'anyone') throw new Refusal('unauthorized');
  const isParty =
    caller.role === 'provider'
      ? caller.providerId === photo.providerId
      : photo.usedIn === 'visit';
  if (!isParty && caller.role !== 'operations') throw new Refusal('not_found');
}

export function photoRoutes({ anyone, provider, customer, services }: Api) {
  provider(
    'POST /photos',
    { summary: 'Upload a photo for findings or a report', ...upload },
    async ({ providerId, request, change }) => {
      const jpeg = await readUpload(request);
      return change(
        tx => storePhoto(tx, providerId, jpeg),
        jpeg.toString('base64'),
      );
    },
  );

  customer(
    'POST /customer/photos',
    { summary: 'Upload a public photo for a request', ...upload },
    async ({ request, change }) => {
      const jpeg = await readUpload(request);
      return change(tx => storePhoto(tx, null, jpeg), jpeg.toString('base64'));
    },
  );

  anyone(
    'GET /photos/:id',
    {
      summary: "A photo. A visit's or a report's needs a token or key",
      returns: jpegSchema,
    },
    async ({ params, request, reply }) => {
      const photo = await findPhoto(services.db, params.id);
      if (photo.providerId)
        checkAccess(await identifyCaller(services, request), photo);
      else reply.header('cache-control', 'public, max-age=31536000, immutable');
      reply.type('image/jpeg');
      return photo.jpeg;
    },
  );
}
