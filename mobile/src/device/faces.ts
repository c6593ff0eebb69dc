// TODO(faces): define the model runner, image decoder and cipher.
export type FaceDevice = object;
