import { useEffect, useRef, useState } from 'react';
import { nutrientsFromAi, nutrientsToAi } from '../../../../core/ai-items.js';
import { mapNutrients } from '../../../../core/nutrients.js';
import { useAccount } from '../../hooks/account';
import { pickImage, toPhoto } from '../../services/photo-picker';
import { loadPhoto, readLabel } from '../../store/label-photos';
import { servingTexts } from './food-form';

const NO_LABEL = 'No nutrition label found. Fill the frame with the table in even light, or type the values.';
const NO_CAMERA =
  "The camera isn't available, so the gallery opened. You can allow it in your phone's settings.";
const FIELD_OF = { qty: 'servingQty', ...nutrientsToAi(mapNutrients((key) => key)) };

const textsOf = (column) =>
  servingTexts({ servingQty: column.qty, servingUnit: column.unit, ...nutrientsFromAi(column) });

/** What to say under each field that the reader was unsure of, until the user changes it. */
function doubtsAbout(column, values) {
  const texts = textsOf(column);
  const doubts = Object.entries(FIELD_OF)
    .filter(
      ([key, field]) => (column.doubtful.includes(key) || !texts[field]) && values[field] === texts[field],
    )
    .map(([, field]) => [field, texts[field] ? 'Check this' : 'Not read']);
  return Object.fromEntries(doubts);
}

function useSavedPhoto(foodId) {
  const account = useAccount();
  const [saved, setSaved] = useState({});
  useEffect(() => {
    if (!foodId) return;
    loadPhoto(account, foodId).then(
      (photo) => setSaved({ photo }),
      ({ status }) => setSaved({ isUnreachable: status !== 404 }),
    );
  }, [account, foodId]);
  return saved;
}

/** Fills a food form from a label photo. Only a reading touches the form's numbers, and it can be taken back. */
export function useLabelScan({ values, setValues }, foodId) {
  const account = useAccount();
  const saved = useSavedPhoto(foodId);
  const [state, setState] = useState({});
  const change = (changes) => setState((current) => ({ ...current, ...changes }));
  const fill = (changes) => setValues((current) => ({ ...current, ...changes }));
  const running = useRef();
  useEffect(() => () => running.current?.abort(), []);

  function showColumn(column, photo = values.photo) {
    change({ column });
    fill({ ...textsOf(column), source: 'label', photo });
  }

  async function read(preparePhoto) {
    const { signal } = (running.current = new AbortController());
    change({ stage: 'Preparing the photo', problem: null, canRetry: false });
    let photo;
    try {
      photo = await preparePhoto();
      if (signal.aborted) return;
      change({ stage: 'Reading the label' });
      const columns = await readLabel(account, photo, signal);
      if (columns.length === 0) throw new Error(NO_LABEL);
      const { name: _name, brand: _brand, ...typed } = values;
      change({ stage: null, columns, beforeScan: state.beforeScan ?? typed });
      showColumn(columns[0], photo);
    } catch (error) {
      if (signal.aborted) return;
      // When only the server is at fault, the photo is still good for typing the values from.
      const canRetry = ['unreachable', 'timeout', 'failed'].includes(error.kind) || error.status === 429;
      change({
        stage: null,
        problem: error.message,
        canRetry,
        ...(canRetry && { columns: null, column: null }),
      });
      if (canRetry) fill({ photo });
    }
  }

  async function scanFrom(source) {
    change({ problem: null, cameraNote: null });
    try {
      const image = await pickImage(source, () => change({ cameraNote: NO_CAMERA }));
      if (image) read(() => toPhoto(image));
    } catch ({ message }) {
      change({ problem: message, canRetry: false });
    }
  }

  return {
    ...state,
    photo: values.photo === undefined ? saved.photo : values.photo,
    isPhotoUnreachable: values.photo === undefined && saved.isUnreachable,
    doubts: state.column ? doubtsAbout(state.column, values) : {},
    scanFrom,
    showColumn,
    retry: () => read(() => values.photo),
    cancel() {
      running.current.abort();
      change({ stage: null });
    },
    undo() {
      fill({ photo: undefined, ...state.beforeScan });
      setState({});
    },
    removePhoto() {
      fill({ photo: null });
      change({ problem: null });
    },
  };
}
