import type { PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";

import { themedStyles } from "../../hooks/useColors";
import { CameraPreview } from "../../platform/camera";
import { radius, space } from "../../theme/metrics";
import type { CameraPreviewProps, CameraStatus } from "../../types/camera";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { PermissionNotice } from "../PermissionNotice";
import { fitInside, Measured } from "./Measured";

type Props = PropsWithChildren<CameraPreviewProps & { status: CameraStatus; active: boolean; onGallery(): unknown }>;

// iOS crops the photo to the shape of its preview, so this is the sensor's own.
const SENSOR = { width: 3, height: 4 };

/** The camera's picture, or the way on without one. `children` float over its top. */
export function Viewfinder({ status, active, onGallery, children, ...camera }: Props) {
  const styles = useStyles();
  const blocked = status.state === "denied" || status.state === "unavailable";
  const gallery = { label: "Choose from gallery", onPress: onGallery };
  return (
    <View style={styles.area}>
      <Measured>
        {(room) => (
          <View style={[styles.frame, fitInside(SENSOR, room), blocked && styles.hidden]}>
            {active && <CameraPreview {...camera} />}
          </View>
        )}
      </Measured>
      {blocked ? (
        <ScrollView style={styles.cover} contentContainerStyle={styles.explanation}>
          {children}
          {status.state === "denied" ? (
            <>
              <PermissionNotice
                title="The camera is off"
                message="Allow the camera to scan with it, or use photos you already have."
              />
              <Button {...gallery} variant="secondary" icon="images-outline" />
            </>
          ) : (
            <EmptyState
              icon="camera-outline"
              title="The camera isn't available"
              message="Another app may be using it. You can scan photos you already have."
              action={gallery}
            />
          )}
        </ScrollView>
      ) : (
        <View style={styles.floating}>{children}</View>
      )}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  area: { flex: 1, marginHorizontal: space.lg },
  frame: { overflow: "hidden", borderRadius: radius.xl, backgroundColor: "#0B1120" },
  hidden: { display: "none" },
  cover: { position: "absolute", width: "100%", height: "100%" },
  explanation: { flexGrow: 1, justifyContent: "center", gap: space.md },
  floating: { position: "absolute", top: space.sm, start: space.sm, end: space.sm, gap: space.sm }
}));
