import { once } from "node:events";
import net from "node:net";
import { setTimeout } from "node:timers/promises";
import { SetupError } from "@machiayumi/backend/run-program";

async function isListening(port: number): Promise<boolean> {
  const socket = net.connect(port, "localhost");
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** The port in an environment variable, or its default, once it is known to be free. */
export async function choosePort(variable: string, usual: number): Promise<number> {
  const port = Number(process.env[variable]) || usual;
  if (await isListening(port)) {
    throw new SetupError(`Port ${port} is in use: stop the program that holds it, or set ${variable} to another.`);
  }
  return port;
}

/** Waiting does not keep the process alive. */
export async function untilListening(port: number): Promise<void> {
  while (!(await isListening(port))) await setTimeout(250, undefined, { ref: false });
}
