import type { Command } from 'commander';

export function addModerationCommands(_program: Command): void {}
