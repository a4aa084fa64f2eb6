export interface RangefinderReading {
  /** Measured along the line of sight. */
  rangeM: number;
  /** Positive uphill. */
  inclinationDeg: number;
  /** Null if the device sent none. No protocol says whether it is true or magnetic. */
  azimuthDeg: number | null;
}

export type DecoderEvent =
  | { type: 'reading'; reading: RangefinderReading }
  /** The laser fired and found no target. */
  | { type: 'miss' }
  /** The caller must write `bytes` to `characteristic`, with response. */
  | { type: 'request'; characteristic: CharacteristicAddress; bytes: Uint8Array };

/** Turns one characteristic's byte stream into events. A corrupt frame produces none. */
export interface Decoder {
  /** `chunk` is one notification, which may hold part of a frame or several frames. */
  decodeChunk(chunk: Uint8Array): DecoderEvent[];
  /** Ends an incomplete frame or exchange. Call it when the stream has been idle. */
  handleTimeout(): DecoderEvent[];
}

/** Both UUIDs are in the lowercase 128-bit form. */
export interface CharacteristicAddress {
  serviceUuid: string;
  uuid: string;
}

export interface Advertisement {
  name: string;
  /** The Bluetooth SIG company identifier. */
  manufacturerId: number | null;
}

export interface RangefinderDriver {
  vendor: string;
  canSendAzimuth: boolean;
  matchesAdvertisement(advertisement: Advertisement): boolean;
  /** Selects, among the device's notifying characteristics, those that carry measurements. */
  matchesCharacteristic(characteristic: CharacteristicAddress): boolean;
  createDecoder(): Decoder;
}
