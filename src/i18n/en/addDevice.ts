export const addDevice = {
  title: 'Add Device',
  continue: 'Continue',
  settings: 'Settings',
  openSettings: 'Open Settings',
  goHome: 'Go to Home',
  stepLabel: 'Step {{number}} of {{total}}: {{name}}',
  steps: { type: 'Type', find: 'Find', wifi: 'Wi-Fi', name: 'Name' },
  nouns: { lock: 'lock', switch: 'switch' },
  blocked: {
    forbidden: { title: 'Ask the owner or an admin', message: 'Only they can add devices to this home.' },
    disconnected: {
      title: 'Your Porchlight hub is offline',
      message: 'Check that it has power and internet. Setup carries on as soon as it is back.',
    },
    unregistered: {
      title: 'This home needs a Porchlight hub',
      message:
        'The hub links your locks and lights to the app. Ask whoever runs your Porchlight server to connect one.',
    },
  },
  type: {
    title: 'What are you adding?',
    hint: 'Install it and turn it on first.',
    lock: { title: 'Door lock', message: 'Unlock from anywhere and see who came in.' },
    switch: { title: 'Light switch', message: 'Turn lights on and off, or set timers.' },
    compatibility: 'Look for the Matter logo on the box.',
  },
  find: {
    title: 'Find your {{noun}}',
    methodsLabel: 'How to find it',
    methods: { camera: 'Scan', bluetooth: 'Nearby', manual: 'Type code' },
    hints: {
      camera: 'Point the camera at its QR code.',
      bluetooth: 'Keep your phone close to it.',
      manual: 'Its code is on a label or in the manual.',
    },
    alternatives: { camera: 'Scan the QR code', bluetooth: 'Search nearby', manual: 'Type the code' },
    bluetoothDenied: 'Searching nearby needs Bluetooth access.',
    codeError: '{{title}}. {{message}}',
  },
  camera: {
    torchOn: 'Turn on the torch',
    torchOff: 'Turn off the torch',
    checking: 'Checking the code',
    scanAgain: 'Scan again',
    scanned: { title: 'Code scanned', message: 'Continue with this device, or scan another.' },
    denied: { title: 'Camera access is off', message: 'Allow it in Settings to scan the code.' },
    failed: { title: 'The camera didn’t start', message: 'Another app may be using it.' },
  },
  bluetooth: {
    scanning: 'Searching nearby…',
    searchAgain: 'Search again',
    unnamedDevice: 'New device',
    signals: { strong: 'Very close', medium: 'Close by', weak: 'Further away' },
    change: 'Change',
    finished: {
      title: 'Nothing found nearby',
      message: 'Check that the device is on and in pairing mode. Its manual shows how.',
    },
    poweredOff: { title: 'Bluetooth is off', message: 'Turn it on, and the search starts by itself.' },
    locationOff: { title: 'Location is off', message: 'This phone needs it on to search with Bluetooth.' },
    unsupported: { title: 'This phone can’t search nearby', message: 'Use the device’s code instead.' },
    failed: { title: 'The search didn’t start', message: 'Wait a moment and search again.' },
  },
  code: {
    label: 'Device code',
    exampleCaption: 'Example',
    example: '1234-567-8901',
    hint: '11 or 21 digits, printed beside the QR code.',
    nearbyHint: 'Type the code on its label to show that it’s yours.',
    required: 'Enter the code from the device’s label',
    otherDevice: 'This code belongs to a different device than the one you picked.',
  },
  wifi: {
    title: 'Connect it to Wi-Fi',
    hints: { lock: 'Most locks need a 2.4 GHz network.', switch: 'Most switches need a 2.4 GHz network.' },
    ssidLabel: 'Network name',
    passwordLabel: 'Wi-Fi password',
    ssidRequired: 'Enter the name of your Wi-Fi network',
    outerSpace: 'This starts or ends with a space, which counts.',
    submit: 'Connect',
    skip: 'Skip, it’s already on my network',
    errors: {
      wrong_wifi_password: 'Wrong Wi-Fi password. Check it and try again.',
      network_not_found: 'Network not found. Check the name, and that it is a 2.4 GHz network.',
      open_network:
        'Enter the password. If this network has none, connect the device in its maker’s app, then go back and type that app’s pairing code.',
      wifi_required: 'This device is not on your network yet. Enter your Wi-Fi details.',
    },
  },
  progress: {
    title: 'Connecting your {{noun}}',
    hint: 'This can take up to two minutes.',
    closeHint: 'You can leave this screen. Once connected, the device appears under Unassigned.',
    stages: {
      discovering: 'Finding the {{noun}}',
      connecting: 'Joining your network',
      configuring: 'Adding it to your home',
    },
    statuses: { waiting: 'Not started', running: 'In progress', complete: 'Done', failed: 'Stopped' },
    stageLabel: '{{stage}}: {{status}}',
  },
  recovery: { useOtherCode: 'Use another code', addAs: 'Add as a {{noun}}' },
  makerAppSteps: {
    connect: 'Connect it to Wi-Fi in that app.',
    getCode: 'Get a Matter pairing code there.',
    typeCode: 'Tap “Use another code”, type it and skip the Wi-Fi step.',
  },
  failures: {
    no_gateway: {
      title: 'Your Porchlight hub is offline',
      message: 'Check that it has power and internet, then try again.',
    },
    already_bound: { title: 'Already bound to another home', message: 'Remove it from that home first.' },
    already_in_home: {
      title: 'Already in this home',
      message: 'To set it up again, remove it in its settings first.',
    },
    binding_in_progress: {
      title: 'Already being added',
      message: 'It appears under Unassigned once it is connected.',
    },
    device_not_found: {
      title: 'Device not found',
      message: 'Check that it is on, in pairing mode and near your Porchlight hub.',
    },
    wrong_setup_code: {
      title: 'The code wasn’t accepted',
      message: 'If the device is set up in another app, get a new pairing code there.',
    },
    wrong_device_type: {
      title: 'This is not a {{noun}}',
      message: 'The code belongs to a different type of device.',
    },
    no_bluetooth: {
      title: 'Your hub has no Bluetooth',
      message: 'You can still add this device through its maker’s app.',
    },
    unsupported: {
      title: 'Your hub can’t add this',
      message: 'If it is a Matter lock or switch, set it up in its maker’s app and get a pairing code there.',
    },
    timeout: {
      title: 'It didn’t respond in time',
      message: 'Turn it off and on, and check that your Porchlight hub is near it.',
    },
    refused: {
      title: 'It couldn’t be added',
      message: 'Try again. If that fails, reset the device as its manual shows.',
    },
  },
  name: {
    title: 'Name your {{noun}}',
    hint: 'Everyone at home sees this name.',
    label: 'Device name',
    placeholders: { lock: 'Front door', switch: 'Ceiling light' },
    submit: 'Finish',
  },
  success: {
    title: '{{name}} is ready',
    messages: {
      lock: 'Unlock it from the Smart Lock tab.',
      switch: 'Turn it on and off from the Home tab.',
    },
    addAnother: 'Add another device',
  },
};
