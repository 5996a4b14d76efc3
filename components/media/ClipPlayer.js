import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect } from "react";
import { frameStyles } from "./frameStyles";
import MissingFile from "./MissingFile";

/** Fills its parent. Without `hasControls` it is a silent loop that runs while `isPlaying`. */
export default function ClipPlayer({ uri, hasControls = false, isPlaying = false }) {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = !hasControls;
    newPlayer.muted = !hasControls;
  });
  const { status } = useEvent(player, "statusChange", { status: player.status });

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [isPlaying, player]);

  if (status === "error") return <MissingFile hasMessage />;
  return (
    <VideoView
      player={player}
      nativeControls={hasControls}
      contentFit={hasControls ? "contain" : "cover"}
      playsInline
      // Android's default surface cannot be clipped or overlapped by another clip.
      surfaceType="textureView"
      style={frameStyles.fill}
    />
  );
}
