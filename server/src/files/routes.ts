import { createReadStream } from 'node:fs';
import multipart from '@fastify/multipart';
import { PREVIEW_SIZES, type PreviewSize } from '@rqa/domain/images';
import { idParams } from '@rqa/domain/schemas/common';
import { signedLink, storedFile, type FileFacts } from '@rqa/domain/schemas/files';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../core/context.ts';
import type { Router } from '../http/router.ts';
import { usableFile, type FileRecord } from './access.ts';
import { downloadName } from './content.ts';
import { pathOfFile } from './disk.ts';
import { checkIntact } from './integrity.ts';
import { fileOfLink, signLink } from './links.ts';
import { FORM_LIMITS, receiveUpload } from './multipart.ts';
import { previewOf } from './previews.ts';

/** Nothing in a file may run. `sandbox`, or no `object-src`, would also stop browsers' own PDF viewers. */
const FILE_POLICY =
  "default-src 'none'; img-src 'self'; object-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'self'";

const sizeQuery = z.object({ size: z.enum(PREVIEW_SIZES, 'Use size=thumb or size=view').optional() });

function describeDownload(reply: FastifyReply, file: FileFacts): FastifyReply {
  const name = downloadName(file);
  // Left to itself, the library sends Latin-1 letters as raw bytes, which clients read in different ways.
  const fallback = name.replace(/[^ -~]/g, '_');
  return reply.headers({
    'content-type': file.mime,
    'content-length': file.sizeBytes,
    'content-disposition': contentDisposition(name, { type: 'inline', fallback }),
    'content-security-policy': FILE_POLICY,
  });
}

async function sendContent(
  context: Context,
  file: FileRecord,
  size: PreviewSize | undefined,
  reply: FastifyReply,
): Promise<FastifyReply> {
  if (size) {
    const preview = await previewOf(context, file, size);
    return describeDownload(reply, { ...file, mime: 'image/webp', sizeBytes: preview.length }).send(preview);
  }
  // Checked first, since nothing can be said once the download has begun.
  await checkIntact(context, file);
  return describeDownload(reply, file).send(createReadStream(pathOfFile(context, file.id)));
}

export async function fileRoutes(router: Router): Promise<void> {
  await router.app.register(multipart, { limits: FORM_LIMITS });

  router.post('/files', {
    summary: 'Upload an image or PDF, as the multipart field "file"',
    access: 'admin_or_partner',
    answer: storedFile,
    handle: (call, { request }) => receiveUpload(call, request),
  });

  router.get('/files/:id', {
    summary: 'Download a file, or a preview of an image',
    access: 'admin_or_partner',
    params: idParams,
    query: sizeQuery,
    handle: async (call, { params, query, reply }) =>
      sendContent(call, await usableFile(call, params.id), query.size, reply),
  });

  router.get('/files/:id/link', {
    summary: 'Get a link that opens the file with no token, for five minutes',
    access: 'admin_or_partner',
    params: idParams,
    answer: signedLink,
    handle: (call, { params }) => signLink(call, params.id),
  });

  router.get('/files/:id/content', {
    summary: 'Open a file by its signed link',
    access: 'public',
    params: idParams,
    query: sizeQuery.extend({ expires: z.string().optional(), signature: z.string().optional() }),
    handle: async (call, { params, query, reply }) =>
      sendContent(call, await fileOfLink(call, params.id, query), query.size, reply),
  });
}
