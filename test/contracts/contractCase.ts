import type { Services } from "@/services/contracts"

export interface ContractSubject extends Pick<Services, "storage" | "images" | "temporaryFiles"> {
  /** An image of this size, in a form that the platform's decoder accepts. */
  encodeImage(width: number, height: number): Promise<Uint8Array>
}

/** One behaviour that the phone version and the browser version of a service must share. */
export interface ContractCase {
  name: string
  run(subject: ContractSubject): Promise<unknown>
  expected: unknown
}
