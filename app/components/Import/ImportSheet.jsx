import ImportPreview from './ImportPreview';
import useImport from '../../hooks/imports/useImport';
import { Button, Notice, Sheet, TextBox } from '../common';

/**
 * Takes pasted rows or a file, shows what is in them, and hands the new ones on.
 * @param {object} props
 * @param {import('./importKinds').ImportKind} props.kind
 * @param {(preview: object) => object} [props.compare] marks what is already there, where the server can't know
 * @param {(preview: object, showAgain: Function) => void} props.onAdd
 * @param {{isPending: boolean, error: Error|null}} [props.adding]
 */
export default function ImportSheet({ kind, compare = (preview) => preview, onAdd, adding, onClose }) {
  const { pasted, setPasted, preview, setPreview, read, readingFrom, failure, close } = useImport(kind.name, onClose);
  const compared = preview && compare(preview);
  return (
    <Sheet guarded title={kind.title} subtitle={preview?.name ?? kind.columns} onClose={close}>
      {compared ? (
        <ImportPreview
          kind={kind}
          preview={compared}
          adding={adding}
          onAdd={() => onAdd(compared, setPreview)}
          onBack={() => {
            adding?.reset();
            setPreview(null);
          }}
        />
      ) : (
        <>
          {Boolean(failure) && <Notice tone="error" title={failure} />}
          <Button
            kind="outline"
            icon="document-outline"
            label="Choose a CSV or xlsx file"
            busy={readingFrom === 'file'}
            onPress={() => read('file')}
          />
          <TextBox
            multiline
            label="Or paste rows"
            placeholder={kind.example}
            autoCapitalize="none"
            autoCorrect={false}
            numberOfLines={5}
            value={pasted}
            onChangeText={setPasted}
          />
          <Button
            label="Preview"
            disabled={!pasted.trim()}
            busy={readingFrom === 'paste'}
            onPress={() => read('paste')}
          />
        </>
      )}
    </Sheet>
  );
}
