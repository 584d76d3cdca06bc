import {array, boolean, number, object, string, type InferType} from 'yup';
import {BILLING_OUTCOMES} from '../createFakeBilling';
import {hardwareFixtures, type HardwareFixtureName} from '../hardwareFixtures';

const permissionOption = string().oneOf([
  'prompt',
  'granted',
  'denied',
  'restricted',
] as const);

const listOption = array(string().required())
  .transform((_value, text: string) => text.split(','))
  .default([]);

const optionsSchema = object({
  deviceFixture: string()
    .oneOf(Object.keys(hardwareFixtures) as HardwareFixtureName[])
    .default('browser'),
  /** Without it, a purchase lasts across reloads. */
  tier: string().oneOf(['free', 'pro'] as const),
  /** Without it, the answers last across reloads. */
  permissions: permissionOption,
  photoPermission: permissionOption,
  billingOutcome: string().oneOf(BILLING_OUTCOMES).default('succeed'),
  thermalState: string()
    .oneOf(['nominal', 'fair', 'serious', 'critical'] as const)
    .default('nominal'),
  freeStorageMb: number().min(0).default(64_000),
  isOnline: boolean().default(true),
  fontScale: number().positive().default(1),
  /** With `manual`, the picture is still and a take advances only through `captureFor`. */
  clock: string()
    .oneOf(['real', 'manual'] as const)
    .default('real'),
  /** Calls that reject from launch, as `service.method:code`. */
  failedCalls: listOption,
  /** Calls that stay pending from launch, as `service.method`. */
  suspendedCalls: listOption,
});

export type PreviewOptions = InferType<typeof optionsSchema>;

export function parseOptions(query: string): PreviewOptions {
  return optionsSchema.validateSync(
    Object.fromEntries(new URLSearchParams(query)),
  );
}
