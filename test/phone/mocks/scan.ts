jest.mock("expo-camera", () => {
  const { Component } = jest.requireActual("react")
  let photoCount = 0

  class CameraView extends Component {
    componentDidMount() {
      this.props.onCameraReady()
    }

    async takePictureAsync() {
      const { File, Paths } = jest.requireActual("expo-file-system")
      const file = new File(Paths.cache, `picture-${++photoCount}.jpg`)
      file.write("JPEG")
      return { uri: file.uri, width: 3024, height: 4032, format: "jpg" }
    }

    render() {
      return null
    }
  }

  const requestCameraPermissionsAsync = jest.fn(async () => ({ granted: true }))
  return { CameraView, Camera: { requestCameraPermissionsAsync } }
})
