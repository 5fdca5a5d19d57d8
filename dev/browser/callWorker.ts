/** Sends `request` to a worker that replies with `{ result }` or `{ errorMessage }`. */
export function callWorker<Result>(
  worker: Worker,
  request: object,
  transferables: Transferable[] = [],
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }) => {
      port1.close();
      if ('errorMessage' in data) reject(new Error(data.errorMessage));
      else resolve(data.result);
    };
    worker.postMessage(request, [port2, ...transferables]);
  });
}
