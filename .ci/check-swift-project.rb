# Checks the property lists and the podspec for the errors that need no Xcode to detect.
# test/native/iosProject.test.ts checks the Xcode project.
require "rexml/document"

PROJECT_PATH = "ios/Bothways.xcodeproj/project.pbxproj"
PODSPEC_PATH = "modules/recorder/BothwaysRecorder.podspec"

# The part of the CocoaPods DSL that the podspec uses. An unknown attribute raises NoMethodError.
module Pod
  class Spec
    attr_accessor :name, :version, :summary, :authors, :license, :homepage, :source, :platforms, :swift_version,
                  :source_files, :resource_bundles, :frameworks, :pod_target_xcconfig

    def initialize
      yield self
    end
  end
end

def install_modules_dependencies(_spec); end

def find_plist_errors(path)
  REXML::Document.new(File.read(path)).get_elements("//dict").filter_map do |dictionary|
    entries = dictionary.elements.to_a.each_slice(2).to_a
    is_paired = entries.all? { |key, value| key.name == "key" && value && value.name != "key" }
    "#{path}: #{dictionary.xpath} has an unpaired or duplicate key" unless
      is_paired && entries.uniq { |key, _| key.text }.size == entries.size
  end
end

def find_podspec_errors(project)
  spec = eval(File.read(PODSPEC_PATH), binding, PODSPEC_PATH)
  patterns = [spec.source_files, *spec.resource_bundles.values.flatten]
  unmatched_patterns = patterns.select { |pattern| Dir.glob(pattern, base: File.dirname(PODSPEC_PATH)).empty? }
  lower_targets = project.scan(/IPHONEOS_DEPLOYMENT_TARGET = ([\d.]+)/).flatten.uniq
                         .select { |target| Gem::Version.new(target) < Gem::Version.new(spec.platforms[:ios]) }

  unmatched_patterns.map { |pattern| "#{PODSPEC_PATH}: pattern #{pattern} matches no file" } +
    lower_targets.map { |target| "#{PODSPEC_PATH}: requires iOS #{spec.platforms[:ios]}; the app targets #{target}" }
end

project = File.read(PROJECT_PATH, encoding: "UTF-8")
plist_paths = Dir["{ios/Bothways,modules/recorder/ios}/*.{plist,xcprivacy}"]
errors = plist_paths.flat_map { |path| find_plist_errors(path) } + find_podspec_errors(project)
abort(errors.join("\n")) unless errors.empty?
puts "Checked #{plist_paths.size} property lists and the podspec"
