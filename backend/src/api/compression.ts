import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

/** Compresses the text responses of the routes that `scope` registers afterwards. */
export async function registerCompression(scope: FastifyInstance): Promise<void> {
  await scope.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
}
