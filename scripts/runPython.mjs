// Runs the Python of server/.venv in server/, with this script's arguments.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const serverUrl = new URL('../server/', import.meta.url);
const relativePath = process.platform === 'win32' ? '.venv/Scripts/python.exe' : '.venv/bin/python';
const pythonPath = fileURLToPath(new URL(relativePath, serverUrl));

if (!existsSync(pythonPath)) {
  console.error("server/.venv is missing. Install the server's packages as README.md shows.");
  process.exit(1);
}

const python = spawn(pythonPath, process.argv.slice(2), { cwd: serverUrl, stdio: 'inherit' });
// Python gets the same signal through the process group; wait until it has cleaned up.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
python.on('exit', (exitCode) => process.exit(exitCode ?? 1));
