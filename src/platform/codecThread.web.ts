import type { CodecAnswer, CodecCall, Codecs } from "./codecWorker.web";

export type CodecThread = ReturnType<typeof startCodecThread>;

/** Gives a function that calls codecWorker.web.ts. Calls start in order. Buffers in `transfer` are given away. */
export function startCodecThread() {
  const worker = new Worker(new URL("./codecWorker.web", window.location.href));
  const waiting = new Map<number, (answer: Omit<CodecAnswer, "call">) => void>();
  let calls = 0;
  let failure: { error: string } | undefined;

  worker.onmessage = ({ data }: MessageEvent<CodecAnswer>) => waiting.get(data.call)?.(data);
  worker.onerror = () => {
    failure = { error: "The image codecs could not be loaded." };
    waiting.forEach((settle) => settle(failure!));
  };

  return function ask<Name extends keyof Codecs>(
    name: Name,
    args: Parameters<Codecs[Name]>,
    transfer: Transferable[] = []
  ) {
    return new Promise<Awaited<ReturnType<Codecs[Name]>>>((resolve, reject) => {
      const call = calls++;
      const settle = ({ result, error }: Omit<CodecAnswer, "call">) => {
        waiting.delete(call);
        if (error) reject(new Error(error));
        else resolve(result as Awaited<ReturnType<Codecs[Name]>>);
      };
      if (failure) return settle(failure);
      waiting.set(call, settle);
      worker.postMessage({ call, name, args } satisfies CodecCall, transfer);
    });
  };
}
