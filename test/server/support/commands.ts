import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
export const EXAMPLES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'docs/examples');

/** Runs `npm run <commandLine>` from docs/examples, as an operator would. */
export async function runNpmScript(commandLine: string[], databaseUrl: string) {
  const child = spawn('npm', ['run', '--silent', ...commandLine], {
    cwd: EXAMPLES_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode: child.exitCode, stdout, stderr };
}

/** Starts `entryFile` in its own process on a free port, which it must log as "port <number>". */
export async function startServerProcess(
  entryFile: string,
  environment: Record<string, string>,
) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryFile], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  let output = '';
  const port = await new Promise((resolve, reject) => {
    child.on('exit', code =>
      reject(new Error(`${entryFile} exited with code ${code}.`)),
    );
    child.stdout.on('data', chunk => {
      output += chunk;
      const match = /port (\d+)/.exec(output);
      if (match) {
        resolve(match[1]);
      }
    });
  });
  return {
    url: `http://127.0.0.1:${port}`,
    getOutput: () => output,
    /** Sends SIGTERM and resolves with the exit code. */
    async stop() {
      child.kill('SIGTERM');
      await closed;
      return child.exitCode;
    },
  };
}
