import { createContext, type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import type { ViewRef } from '@/services/Album';
import type { AlbumOutcome } from '@/store/photos/albumSlice';

import { ExportCanvas } from './ExportCanvas';

interface ExportHostProps {
  children: ReactNode;
}

/** An image that has to be rendered before it can be saved. */
export interface Artwork {
  kind: 'framedPhoto' | 'collage';
  renderContent: (width: number) => ReactElement;
}

interface ExportJob extends Artwork {
  id: number;
  resolve: (outcome: AlbumOutcome) => void;
}

/** Renders `artwork` and saves it to the album. */
export const ExportHostContext = createContext<(artwork: Artwork) => Promise<AlbumOutcome>>(() => {
  throw new Error('An artwork was saved outside ExportHost');
});

/** Renders each artwork outside the navigator, so that its save finishes after the user leaves the screen. */
export function ExportHost({ children }: ExportHostProps): ReactElement {
  const saveToAlbum = useAppStore((state) => state.saveToAlbum);
  const [jobs, setJobs] = useState<ExportJob[]>([]);
  const lastJobIdRef = useRef(0);

  const saveArtwork = useCallback((artwork: Artwork) => {
    lastJobIdRef.current += 1;
    const id = lastJobIdRef.current;
    return new Promise<AlbumOutcome>((resolve) => {
      setJobs((currentJobs) => [...currentJobs, { ...artwork, id, resolve }]);
    });
  }, []);

  async function finishJob(job: ExportJob, viewRef: ViewRef | null): Promise<void> {
    job.resolve(viewRef ? await saveToAlbum({ kind: job.kind, viewRef }) : 'failed');
    setJobs((currentJobs) => currentJobs.filter(({ id }) => id !== job.id));
  }

  return (
    <ExportHostContext value={saveArtwork}>
      {children}
      {jobs.map((job) => (
        <ExportCanvas
          key={job.id}
          renderContent={job.renderContent}
          onSettled={(viewRef) => void finishJob(job, viewRef)}
        />
      ))}
    </ExportHostContext>
  );
}
