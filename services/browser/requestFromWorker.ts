/** Posts `request` and resolves to the worker's next message. One request at a time per worker. */
export function requestFromWorker<Response>(worker: Worker, request: unknown): Promise<Response> {
  return new Promise((resolve, reject) => {
    worker.onmessage = (event: MessageEvent<Response>) => resolve(event.data)
    worker.onerror = (event) => {
      event.preventDefault()
      reject(new Error(event.message ?? "The worker script failed to load"))
    }
    worker.postMessage(request)
  })
}
