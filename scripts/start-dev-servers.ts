import { spawn, type StdioOptions } from 'node:child_process';
import { networkInterfaces } from 'node:os';

const PHONE_PORT = process.env.PHONE_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

function startExpo(projectDirectory: string, port: string, stdio: StdioOptions) {
  const cliPath = require.resolve('expo/bin/cli');
  // EXPO_OFFLINE skips the account and version checks, which need the internet.
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none', ...process.env };
  return spawn(process.execPath, [cliPath, 'start', projectDirectory, '--port', port], { stdio, env });
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

console.log(`Phone (Expo Go):  exp://${getLanAddress()}:${PHONE_PORT}`);
console.log(`Browser preview:  http://localhost:${PREVIEW_PORT}`);
console.log(`With sample data: http://localhost:${PREVIEW_PORT}/?sample=year\n`);

// The phone's server owns the terminal, for its QR code and key commands.
const servers = [
  startExpo('.', PHONE_PORT, 'inherit'),
  startExpo('dev', PREVIEW_PORT, ['ignore', 'pipe', 'inherit']),
];
servers[1].stdout?.pipe(process.stdout);

function stopServers(): void {
  servers.forEach((server) => server.kill());
}

process.on('SIGINT', stopServers).on('SIGTERM', stopServers);
for (const server of servers) {
  server.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopServers();
  });
}
