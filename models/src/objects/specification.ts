export const OBJECT_DETECTOR_INPUT_SIZE = 416;

/**
 * NanoDet. Takes planar BGR, normalized by ImageNet's mean and standard deviation. Returns a grid
 * for each of OBJECT_DETECTOR_STRIDES. A cell holds a logit for each of COCO's classes, then
 * a distribution of the distance, in strides, to each of the box's left, top, right and bottom.
 */
export const OBJECT_DETECTOR_MODEL = {
  fileName: 'object-detector.onnx',
  inputShape: [1, 3, OBJECT_DETECTOR_INPUT_SIZE, OBJECT_DETECTOR_INPUT_SIZE],
};

export const OBJECT_DETECTOR_STRIDES = [8, 16, 32];
export const DISTANCE_BIN_COUNT = 11;

// prettier-ignore
export const OBJECT_CLASSES = [
  'person', 'bicycle', 'car', 'motorcycle', 'airplane', 'bus', 'train', 'truck', 'boat',
  'traffic light', 'fire hydrant', 'stop sign', 'parking meter', 'bench', 'bird', 'cat', 'dog',
  'horse', 'sheep', 'cow', 'elephant', 'bear', 'zebra', 'giraffe', 'backpack', 'umbrella',
  'handbag', 'tie', 'suitcase', 'frisbee', 'skis', 'snowboard', 'sports ball', 'kite',
  'baseball bat', 'baseball glove', 'skateboard', 'surfboard', 'tennis racket', 'bottle',
  'wine glass', 'cup', 'fork', 'knife', 'spoon', 'bowl', 'banana', 'apple', 'sandwich', 'orange',
  'broccoli', 'carrot', 'hot dog', 'pizza', 'donut', 'cake', 'chair', 'couch', 'potted plant',
  'bed', 'dining table', 'toilet', 'tv', 'laptop', 'mouse', 'remote', 'keyboard', 'cell phone',
  'microwave', 'oven', 'toaster', 'sink', 'refrigerator', 'book', 'clock', 'vase', 'scissors',
  'teddy bear', 'hair drier', 'toothbrush',
] as const;

export type ObjectClass = (typeof OBJECT_CLASSES)[number];
