/**
 * Node preloads this file into the emulated functions. The CLI names the function to run over IPC
 * and then sends the request over HTTP. When both arrive in one turn of the event loop, the request
 * can be read first and would reach the previous function, so it waits for the end of that turn.
 */
const http = require('node:http');

const { createServer } = http;

// The CLI's own process also loads this file, and does not have this variable.
if (process.env.FUNCTION_DEBUG_MODE) {
  /** @param {http.RequestListener} handleRequest */
  http.createServer = handleRequest =>
    createServer((request, response) =>
      setImmediate(handleRequest, request, response),
    );
}
