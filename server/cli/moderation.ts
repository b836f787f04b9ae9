import { mkdir, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import type { Command } from 'commander';
import type { Page } from '#domain/api/fields';
import type { ReportDetail } from '#domain/api/moderation';
import type { ReportAction, UserAction } from '#domain/moderation';
import { actionLine, print, reportLine, reportLines } from './moderation-output.ts';
import { OperatorClient } from './operator-client.ts';

interface Options {
  url: string;
  by?: string;
  note?: string;
  resolved?: boolean;
  photos?: string;
  withDish?: boolean;
}

const ON_REPORTS: Record<ReportAction, string> = {
  remove: 'remove what was reported; a live dinner is cancelled and refunded',
  refund: "refund a reservation whose earnings are held, at the cook's cost",
  release: 'release held earnings to the cook',
  retry: 'try a failed refund, payout or chat account change again',
  resolve: 'close a report without doing anything else',
};

const ON_USERS: Record<UserAction, string> = {
  suspend: 'suspend a user; their live dinners and reservations are cancelled and refunded',
  reinstate: 'end a suspension',
};

export function addModerationCommands(program: Command): void {
  const moderation = program
    .command('moderation')
    .description(
      "work the moderation inbox of a running server, with the server's OPERATOR_SECRET",
    );
  const localUrl = `http://127.0.0.1:${process.env['PORT']?.trim() || 3000}`;
  const command = (usage: string, description: string): Command =>
    moderation
      .command(usage)
      .description(description)
      .option('--url <url>', 'the server', localUrl);
  const loggedCommand = (usage: string, description: string): Command =>
    command(usage, description)
      .option('--note <text>', 'why, for the log')
      .option('--by <name>', 'who, for the log (default: your user name)');

  command('list', 'list open reports, oldest first')
    .option('--resolved', 'list resolved reports instead, latest first')
    .action(list);
  command('show <report>', 'show a report, with its copy of what was reported')
    .option('--photos <folder>', "save the report's photos there")
    .action(show);
  for (const [action, description] of Object.entries(ON_REPORTS)) {
    const decide = loggedCommand(`${action} <report>`, description).action(
      onReport(action as ReportAction),
    );
    if (action === 'remove') decide.option('--with-dish', "also remove a reported dinner's dish");
  }
  for (const [action, description] of Object.entries(ON_USERS)) {
    loggedCommand(`${action} <user>`, description).action(onUser(action as UserAction));
  }
  command('log', 'list what operators have done, latest first').action(log);
}

async function list({ url, resolved }: Options): Promise<void> {
  const status = resolved ? 'resolved' : 'open';
  await printPages(
    (cursor) =>
      new OperatorClient(url).call('GET /moderation/reports', { query: { status, cursor } }),
    reportLine,
    `No ${status} reports.`,
  );
}

async function log({ url }: Options): Promise<void> {
  await printPages(
    (cursor) => new OperatorClient(url).call('GET /moderation/actions', { query: { cursor } }),
    actionLine,
    'Nothing has been done yet.',
  );
}

async function show(id: string, { url, photos }: Options): Promise<void> {
  const client = new OperatorClient(url);
  const report = await client.call('GET /moderation/reports/:id', { params: { id } });
  print(...reportLines(report));
  if (photos) await savePhotos(client, report, photos);
}

function onReport(action: ReportAction): (id: string, options: Options) => Promise<void> {
  return async (id, { url, by = userInfo().username, note, withDish }) => {
    const input = { params: { id }, body: { action, operator: by, note, withDish } };
    const client = new OperatorClient(url);
    print(actionLine(await client.call('POST /moderation/reports/:id/actions', input)));
  };
}

function onUser(action: UserAction): (id: string, options: Options) => Promise<void> {
  return async (id, { url, by = userInfo().username, note }) => {
    const input = { params: { id }, body: { action, operator: by, note } };
    const client = new OperatorClient(url);
    print(actionLine(await client.call('POST /moderation/users/:id/actions', input)));
  };
}

async function savePhotos(
  client: OperatorClient,
  { id, photoIds }: ReportDetail,
  folder: string,
): Promise<void> {
  await mkdir(folder, { recursive: true });
  for (const [index, photoId] of photoIds.entries()) {
    const params = { id, photoId };
    const photo = await client.request('GET /moderation/reports/:id/photos/:photoId', { params });
    const path = join(folder, `${id}-${index + 1}.webp`);
    await writeFile(path, await photo.bytes(), { mode: 0o600 });
    print(`Saved ${path}`);
  }
}

async function printPages<Item>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
  toLine: (item: Item) => string,
  whenEmpty: string,
): Promise<void> {
  let page = await fetchPage();
  if (page.items.length === 0) print(whenEmpty);
  print(...page.items.map(toLine));
  while (page.nextCursor) {
    page = await fetchPage(page.nextCursor);
    print(...page.items.map(toLine));
  }
}
