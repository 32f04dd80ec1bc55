import express, { Router } from 'express';

/** The pack and its files. Whatever is not in the folder falls through to the standard 404. */
export function contentRoutes(folder: string): Router {
  return Router()
    .get('/', (request, _response, next) => {
      request.url = '/pack.json';
      next();
    })
    .use(express.static(folder, { index: false, redirect: false }));
}
