import { randomUUID } from 'node:crypto';
import { NEW_TASK_ALERT_KIND, NOTICE_KINDS } from '@dasti/domain/notices';
import { beforeEach, describe, expect, test } from 'vitest';

const KINDS = [...Object.keys(NOTICE_KINDS), NEW_TASK_ALERT_KIND];

/**
 * What Dasti requires of a Notifier. `createHarness()` resolves to `{ notifier, registerDevice,
 * setProviderDown }`. `registerDevice(userId)` resolves to a function that lists the `{ kind, taskId }`
 * of each message that the device has received. `setProviderDown(isDown)` starts or ends an outage.
 */
export function describeNotifierContract(name, createHarness) {
  describe(`Notifier contract: ${name}`, () => {
    let harness, notifier, userId, taskId, listReceived;

    beforeEach(async () => {
      harness = await createHarness();
      notifier = harness.notifier;
      userId = randomUUID();
      taskId = randomUUID();
      listReceived = await harness.registerDevice(userId);
    });

    test('delivers the kind and the taskId', async () => {
      await notifier.notify(userId, 'task_cancelled', taskId);

      await expect.poll(listReceived).toEqual([{ kind: 'task_cancelled', taskId }]);
    });

    test('delivers a notice that has no task', async () => {
      await notifier.notify(userId, 'verification_approved', null);

      await expect.poll(listReceived).toEqual([{ kind: 'verification_approved', taskId: null }]);
    });

    test("delivers nothing to another user's device", async () => {
      const listReceivedByOther = await harness.registerDevice(randomUUID());

      await notifier.notify(userId, 'task_cancelled', taskId);

      await expect.poll(listReceived).toHaveLength(1);
      expect(await listReceivedByOther()).toEqual([]);
    });

    test('delivers every kind when the calls run concurrently', async () => {
      await Promise.all(KINDS.map((kind) => notifier.notify(userId, kind, taskId)));

      const listKinds = async () => (await listReceived()).map(({ kind }) => kind).sort();
      await expect.poll(listKinds).toEqual(KINDS.toSorted());
    });

    test('resolves for a user with no device', async () => {
      await expect(
        notifier.notify(randomUUID(), 'task_cancelled', taskId),
      ).resolves.toBeUndefined();
    });

    test('rejects during an outage, so that the job is retried', async () => {
      await harness.setProviderDown(true);

      await expect(notifier.notify(userId, 'task_cancelled', taskId)).rejects.toThrow();
    });

    test('delivers a retry after the outage', async () => {
      await harness.setProviderDown(true);
      await Promise.allSettled([notifier.notify(userId, 'task_cancelled', taskId)]);
      await harness.setProviderDown(false);

      await notifier.notify(userId, 'task_cancelled', taskId);

      await expect.poll(listReceived).toEqual([{ kind: 'task_cancelled', taskId }]);
    });
  });
}
