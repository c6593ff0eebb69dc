import { createSegment } from '../formats/jpeg-segments';

interface ContainerContent {
  mimeType: string;
  /** The bytes between the end of the picture and the next item. */
  paddingBytes: number;
  gainMapBytes?: number;
  clipBytes?: number;
}

function formatItem(semantic: string, mimeType: string, length: number, padding = 0): string {
  return `<rdf:li rdf:parseType="Resource"><Container:Item Item:Semantic="${semantic}" Item:Mime="${mimeType}" Item:Length="${length}" Item:Padding="${padding}"/></rdf:li>`;
}

/** The XMP by which Android's Ultra HDR and Motion Photo formats locate what follows a picture. */
export function createContainerXmp(content: ContainerContent): Buffer {
  const { mimeType, paddingBytes, gainMapBytes, clipBytes } = content;
  const attributes = [
    'xmlns:Container="http://ns.google.com/photos/1.0/container/"',
    'xmlns:Item="http://ns.google.com/photos/1.0/container/item/"',
  ];
  const items = [formatItem('Primary', mimeType, 0, paddingBytes)];
  if (gainMapBytes) {
    attributes.push('xmlns:hdrgm="http://ns.adobe.com/hdr-gain-map/1.0/" hdrgm:Version="1.0"');
    items.push(formatItem('GainMap', 'image/jpeg', gainMapBytes));
  }
  if (clipBytes) {
    attributes.push(
      'xmlns:GCamera="http://ns.google.com/photos/1.0/camera/" GCamera:MotionPhoto="1"',
      'GCamera:MotionPhotoVersion="1" GCamera:MotionPhotoPresentationTimestampUs="-1"',
    );
    items.push(formatItem('MotionPhoto', 'video/mp4', clipBytes));
  }
  return Buffer.from(
    `<x:xmpmeta xmlns:x="adobe:ns:meta/">
      <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
        <rdf:Description rdf:about="" ${attributes.join(' ')}>
          <Container:Directory><rdf:Seq>${items.join('')}</rdf:Seq></Container:Directory>
        </rdf:Description>
      </rdf:RDF>
    </x:xmpmeta>`,
  );
}

/** A big-endian index of CIPA DC-007 for two images, up to its two entries of 16 bytes. */
const MULTI_PICTURE_INDEX = Buffer.from(
  [
    '4d4d002a00000008', // TIFF header
    '0003', // tag count
    'b00000070000000430313030', // MPFVersion: 0100
    'b00100040000000100000002', // NumberOfImages: 2
    'b00200070000002000000032', // MPEntry: 32 bytes at offset 50
    '00000000', // no further directory
  ].join(''),
  'hex',
);
const PRIMARY_IMAGE_ATTRIBUTE = 0x030000;
/** The marker, the length and the identifier precede the header, from which offsets count. */
const SEGMENT_PREFIX_BYTES = 8;
const ENTRY_BYTES = 16;

/**
 * Creates the segment that points to a gain map appended to a JPEG. `primaryBytes` is the size of
 * that JPEG before the segment is inserted at `segmentOffset`.
 */
export function createMultiPictureSegment(
  segmentOffset: number,
  primaryBytes: number,
  gainMapBytes: number,
): Buffer {
  const entries = Buffer.alloc(2 * ENTRY_BYTES);
  const gainMapOffset =
    primaryBytes + SEGMENT_PREFIX_BYTES + MULTI_PICTURE_INDEX.length + entries.length;
  entries.writeUInt32BE(PRIMARY_IMAGE_ATTRIBUTE, 0);
  entries.writeUInt32BE(gainMapOffset, 4);
  entries.writeUInt32BE(gainMapBytes, ENTRY_BYTES + 4);
  entries.writeUInt32BE(gainMapOffset - segmentOffset - SEGMENT_PREFIX_BYTES, ENTRY_BYTES + 8);
  return createSegment('multiPicture', Buffer.concat([MULTI_PICTURE_INDEX, entries]));
}
