import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { getOutcome } from '../../test/api-client';
import { createPack, createTastingRequest } from '../../test/samples';
import { startTestServer } from '../../test/test-server';
import { createProgram } from './program';

const server = await startTestServer();

/** Returns the lines that the command printed. */
async function runCommand(command: string, ...extraArguments: string[]) {
  let output = '';
  const program = createProgram({ DATABASE_URL: server.databaseUrl }, (text) => (output += text));
  await program.parseAsync([...command.split(' '), ...extraArguments], { from: 'user' });
  return output.trimEnd().split('\n');
}

describe('codes', () => {
  test('create prints a batch as CSV, without look-alike characters', async () => {
    const [header, ...rows] = await runCommand(
      'codes create --level l2 --expires 2999-01-01 --count 200 --school',
      'École, Lyon',
    );
    expect(header).toBe('code,level,schoolLabel,uses,maxUses,expiresAt,revokedAt');
    expect(new Set(rows).size).toBe(200);
    for (const row of rows)
      expect(row).toMatch(/^[^0OQ1IL2Z5S8BUV]{12},L2,"École, Lyon",0,1,2999-01-01,$/);
  });

  test('create refuses a past date', async () => {
    await expect(
      runCommand('codes create --level L2 --school A --expires 2020-01-01'),
    ).rejects.toThrow('--expires 2020-01-01 is in the past');
  });

  test("list shows one school's codes with their uses", async () => {
    const activationCode = await server.createActivationCode({ schoolLabel: 'Listed', maxUses: 3 });
    await server.signUp({ activationCode });
    const [, ...rows] = await runCommand('codes list --school Listed');
    expect(rows).toEqual([`${activationCode},L3,Listed,1,3,2999-12-31,`]);
  });

  test('revoke stops sign-ups', async () => {
    const activationCode = await server.createActivationCode();
    await runCommand(`codes revoke ${activationCode.toLowerCase()}`);
    expect(await getOutcome(server.signUp({ activationCode }))).toBe('activation_code_unknown');
  });

  test('revoke names an unknown code', async () => {
    await expect(runCommand('codes revoke NOSUCHCODE')).rejects.toThrow(
      'Unknown codes: NOSUCHCODE',
    );
  });
});

describe('content publish', () => {
  async function publishFile(pack: object) {
    const directory = await mkdtemp(join(tmpdir(), 'coach-pack-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await writeFile(join(directory, 'pack.json'), JSON.stringify(pack));
    return runCommand('content publish', join(directory, 'pack.json'));
  }

  test('a running server serves the new pack', async () => {
    await publishFile(createPack(2));
    expect(await server.callApi('getContentPack')).toEqual(createPack(2));
  });

  test('the same pack can be published twice', async () => {
    await publishFile(createPack(2));
    expect(await publishFile(createPack(2))).toEqual(['Published content pack version 2']);
  });

  test('refuses an older version', async () => {
    await publishFile(createPack(2));
    await expect(publishFile(createPack(1))).rejects.toThrow(
      'greater than the published version 2',
    );
  });

  test('refuses an invalid pack, and names the field', async () => {
    await expect(publishFile({ ...createPack(3), cards: [{}] })).rejects.toThrow('cards[0].front');
  });
});

describe('flags list', () => {
  const listFlagRows = async (itemId: string) =>
    (await runCommand('flags list')).filter((row) => row.includes(itemId));

  test('shows a resent flag once', async () => {
    const { callApi } = await server.signUp();
    const flag = {
      id: 'flag-1',
      kind: 'card',
      itemId: 'loire-c01',
      comment: 'Wrong grape',
    } as const;
    await callApi('sendFlag', flag);
    await callApi('sendFlag', flag);
    expect(await listFlagRows('loire-c01')).toEqual([
      expect.stringMatching(/,card,loire-c01,,Wrong grape$/),
    ]);
  });

  test('a comment runs neither as a formula nor as a terminal command', async () => {
    const { callApi } = await server.signUp();
    await callApi('sendFlag', {
      id: 'flag-1',
      kind: 'question',
      itemId: 'loire-q01',
      comment: '=1+1\u001b[1m',
    });
    expect(await listFlagRows('loire-q01')).toEqual([expect.stringContaining(",'=1+1 [1m")]);
  });

  test('--since leaves out earlier flags', async () => {
    const { callApi } = await server.signUp();
    await callApi('sendFlag', {
      id: 'flag-1',
      kind: 'feedback',
      feedback: 'Shown text',
      comment: '',
    });
    expect(await runCommand('flags list --since 2999-01-01')).toEqual([
      'createdAt,kind,itemId,feedback,comment',
    ]);
  });
});

describe('keys drop', () => {
  test('makes the next grade ask the model again', async () => {
    const { callApi } = await server.signUpWithConsent();
    const request = createTastingRequest();
    const { keyId } = await callApi('gradeTasting', request);
    await runCommand(`keys drop ${keyId}`);
    await callApi('gradeTasting', request);
    expect(server.model.listRequests('answer_key')).toHaveLength(2);
  });

  test('names an unknown key', async () => {
    await expect(runCommand('keys drop abc')).rejects.toThrow('No cached answer key has keyId abc');
  });
});
