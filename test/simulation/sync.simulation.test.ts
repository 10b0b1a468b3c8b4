import assert from "node:assert/strict"
import { expect, it } from "vitest"
import { ENVIRONMENT_ACTIONS } from "./environmentActions"
import { assertConverged, assertDriveKeptVersions } from "./invariants"
import { USER_ACTIONS } from "./userActions"
import { type World, createWorld } from "./world"

const RUN_COUNT = Number(process.env.SYNC_RUNS ?? 300)
const FIRST_SEED = Number(process.env.SYNC_SEED ?? 1)
const ACTIONS_PER_RUN = 80
const ACTIONS = [...USER_ACTIONS, ...ENVIRONMENT_ACTIONS].flatMap(([action, frequency]) =>
  Array(frequency).fill(action),
)

async function syncEachDevice({ devices }: World) {
  for (const device of devices) assert.equal((await device.runSync()).failure, undefined)
}

async function runSimulation(seed: number) {
  const world = createWorld(seed)
  const { random, scheduler, drive, devices } = world
  for (let actionCount = 0; actionCount < ACTIONS_PER_RUN; actionCount++) {
    await random.pickItem(ACTIONS)(world, random.pickItem(devices))
    const stepCount = random.pickItem([0, 2, 8, 20, 50])
    for (let step = 0; step < stepCount; step++) await scheduler.runStep()
    assertDriveKeptVersions(world)
  }
  await scheduler.runUntilIdle()

  // Without faults, the first round uploads everything and the second delivers it.
  Object.assign(drive, { injectFault: undefined, listingLag: 0 })
  await syncEachDevice(world)
  await syncEachDevice(world)
  await assertConverged(world)

  const callCount = drive.calls.length
  await syncEachDevice(world)
  assert.deepEqual(
    new Set(drive.calls.slice(callCount)),
    new Set(["listPage"]),
    "needless transfer",
  )
}

it(
  `keeps three devices whole and in agreement over ${RUN_COUNT} runs with faults`,
  { timeout: 0 },
  async () => {
    const failuresBySummary = {}
    for (let seed = FIRST_SEED; seed < FIRST_SEED + RUN_COUNT; seed++) {
      await runSimulation(seed).catch(({ message }) => {
        const [summary] = message.split("\n")
        failuresBySummary[summary] ??= { firstSeed: seed, runCount: 0 }
        failuresBySummary[summary].runCount++
      })
    }
    expect(failuresBySummary).toEqual({})
  },
)
