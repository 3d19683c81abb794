import express, { Router } from 'express'

/** Serves the app's web build under /app, since its paths and the API's would collide at the root. */
export const webApp = (folder: string): Router => Router()
  .get('/', (_request, response) => response.redirect('/app/'))
  .use('/app', express.static(folder, {
    index: false,
    setHeaders: (response, path) => response.set('Cache-Control', /[0-9a-f]{32}/.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  }))
  .get('/app{/*screen}', (_request, response) => response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: folder }))
