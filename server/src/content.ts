import express, { Router } from 'express';

/** The pack and its files. Whatever is not in the folder falls through to the standard 404. */
export function contentRoutes(folder: string): Router {
  return Router()
    .get('/', (request, _response, next) => {
      request.url = '/pack.json';
      // fetch adds `no-cache` to a request that names an ETag, and Express then sends no 304.
      delete request.headers['cache-control'];
      next();
    })
    .use(express.static(folder, { index: false, redirect: false }));
}
